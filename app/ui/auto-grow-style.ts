/** A native multiline input grows with its content by itself. */
export const AUTO_GROW_STYLE = {};
