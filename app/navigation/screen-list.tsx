/** The virtualized list of a screen. A covered screen keeps its layout, so it needs no wrapper. */
export { FlashList as ScreenList } from '@shopify/flash-list';
