import type { FileService } from '@/lib/services/services';

/** Shares by downloading, and picks with a file input. */
export const browserFileService: FileService = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'shared';
  },

  async deleteSharedFiles() {},

  async pickJsonFile() {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    document.body.append(input);
    await new Promise((resolve) => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    input.remove();
    const file = input.files?.[0];
    if (!file) return null;
    return { sizeBytes: file.size, readText: () => file.text(), release: async () => {} };
  },
};
