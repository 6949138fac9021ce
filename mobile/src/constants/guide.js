/** The Guide's tiles by group. `isNeutral` marks those that remain after an ended pregnancy. */
export const GUIDE_GROUPS = [
  {
    id: 'essentials',
    tone: 'primary',
    sections: [
      { id: 'calculator', icon: 'cash-multiple', screen: 'Calculator', isNeutral: true },
      { id: 'vaccinations', icon: 'needle', screen: 'Vaccinations' },
      { id: 'checklists', icon: 'format-list-checks', screen: 'Checklists' },
    ],
  },
  {
    id: 'family',
    tone: 'rose',
    sections: [
      { id: 'recipes', icon: 'silverware-fork-knife', screen: 'Recipes' },
      { id: 'traditions', icon: 'party-popper', screen: 'Traditions' },
      { id: 'names', icon: 'card-account-details-star', screen: 'Names' },
    ],
  },
  {
    id: 'reference',
    tone: 'green',
    sections: [
      { id: 'news', icon: 'newspaper-variant', screen: 'News' },
      { id: 'whenToCall', icon: 'medical-bag', screen: 'WhenToCall', isNeutral: true },
    ],
  },
];

/** The icon and the colour of each article section. */
export const ARTICLE_BADGES = {
  tradition: { icon: 'party-popper', tone: 'rose' },
  name_guide: { icon: 'book-open-variant', tone: 'rose' },
  news: { icon: 'newspaper-variant', tone: 'green' },
  when_to_call: { icon: 'medical-bag', tone: 'green' },
  first_foods: { icon: 'book-open-variant', tone: 'green' },
  born_early: { icon: 'baby-face-outline', tone: 'primary' },
  vaccine_note: { icon: 'needle', tone: 'primary' },
};

export const TEXTURE_ICONS = { puree: 'bowl', mashed: 'bowl-mix', finger: 'carrot', family: 'pot-steam' };

export const NAME_BADGES = {
  f: { icon: 'face-woman', tone: 'rose' },
  m: { icon: 'face-man', tone: 'primary' },
  u: { icon: 'baby-face-outline', tone: 'green' },
};
