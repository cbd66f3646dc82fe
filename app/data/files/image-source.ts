/** A `source` for expo-image or React Native's Image. */
export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}
