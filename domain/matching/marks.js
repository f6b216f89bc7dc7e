/** A breed's mark among `marks`: 'saved', 'dismissed' or null. */
export const markOf = (breedId, marks) =>
  marks.find((mark) => mark.breedId === breedId)?.state ?? null;
