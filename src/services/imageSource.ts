export type ImageSource = object;
