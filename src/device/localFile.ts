export interface LocalFile {
  uri: string;
  filename: string;
  mediaType: string;
}
