export interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface SharingService {
  /** Opens the system's share sheet. Resolves also when the user dismisses it. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that `shareFile` leaves on the device for the receiving app. */
  deleteSharedFiles(): Promise<void>;
}
