import type { FileService, PickedFile, SharedFile, ShareOutcome } from '@/lib/services/services';

/** Records the shared file, and picks the text that a test provides. */
export class FakeFileService implements FileService {
  cachedFile: SharedFile | null = null;
  shareOutcome: ShareOutcome = 'shared';
  /** Null cancels the file picker. */
  pickedText: string | null = null;

  async shareFile(file: SharedFile): Promise<ShareOutcome> {
    this.cachedFile = file;
    return this.shareOutcome;
  }

  async deleteSharedFiles(): Promise<void> {
    this.cachedFile = null;
  }

  async pickJsonFile(): Promise<PickedFile | null> {
    const text = this.pickedText;
    if (text === null) return null;
    return {
      sizeBytes: new TextEncoder().encode(text).length,
      readText: async () => text,
      release: async () => {},
    };
  }
}
