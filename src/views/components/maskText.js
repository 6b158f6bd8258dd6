import {Children, isValidElement} from 'react';

// It has about the average width of a letter.
const MASK_CHARACTER = 'x';

/** Returns filler that wraps like the text in `children`, so that lists keep their position. */
export const maskText = children =>
  Children.toArray(children)
    .map(child =>
      isValidElement(child)
        ? maskText(child.props.children)
        : String(child).replace(/\S/gu, MASK_CHARACTER),
    )
    .join('');
