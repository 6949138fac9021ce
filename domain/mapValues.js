/** Returns an object with the keys of `object` and the values `transform(value, key)`. */
export const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value, key)]));
