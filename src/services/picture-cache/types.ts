/** Offline copies of a community's pictures, keyed by their immutable `/media` paths. */
export interface PictureStorage {
  listPaths(communityId: string): Promise<string[]>;
  savePicture(communityId: string, path: string, response: Response): Promise<void>;
  removePicture(communityId: string, path: string): Promise<void>;
  /** A URI that works offline, or undefined when there is no copy. */
  getLocalUri(communityId: string, path: string): Promise<string | undefined>;
  removeCommunity(communityId: string): Promise<void>;
  /** True when another picture could take space that alerts or guidance need. */
  isLowOnSpace(): boolean;
  /** Synchronously frees whatever space pictures take from key-value storage. Returns false if it freed none. */
  releaseSpace(): boolean;
}
