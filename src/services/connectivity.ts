export interface ConnectivityService {
  isOnline(): boolean;
  /** Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
