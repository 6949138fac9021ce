/** <Resource> and <CustomRoutes> elements, rendered as children of <Admin>. */
export const roomResources = <></>;

/** <NavigationLink> elements for the sidebar. */
export function RoomNavigationLinks() {
  return null;
}

/** <TaskCard> elements for the home page. */
export function RoomTaskCards() {
  return null;
}
