export interface PhotoAdapter {
  deleteAccountPhotos(userId: string): Promise<void>;
}
