/** Makes a <textarea> grow with its content, as a native multiline input does. */
export const AUTO_GROW_STYLE = { fieldSizing: 'content', scrollPaddingBlock: 11 };
