/** Text files in one private directory that survives restarts and that the system never purges. */
export interface FileService {
  listFileNames(): Promise<string[]>;
  /** Rejects when the file does not exist. */
  readText(fileName: string): Promise<string>;
  /** May leave a partial file when it rejects. */
  writeText(fileName: string, text: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Rejects when the file does not exist. */
  getChecksum(fileName: string): Promise<string>;
  getFreeBytes(): Promise<number>;
}
