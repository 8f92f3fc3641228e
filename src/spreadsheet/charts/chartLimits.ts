import { ValidationError } from '../../production/validationError';

/** A sheet with more rows or columns than this is not tried as a grid or a running order. */
export const MAX_SCENE_COUNT = 2000;

/** "All", and lists of names or scenes, let a small sheet stand for millions of appearances. */
const MAX_APPEARANCE_COUNT = 50_000;

/** Returns a function that adds to a running total, and throws ValidationError once that passes the limit. */
export function createAppearanceCounter(): (count: number) => void {
  let totalCount = 0;
  return (count) => {
    totalCount += count;
    if (totalCount > MAX_APPEARANCE_COUNT)
      throw new ValidationError(
        'A chart can put somebody in a scene at most 50,000 times. Import it in parts.',
      );
  };
}
