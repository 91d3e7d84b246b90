import type { DocumentPicker, PickedDocument } from '../../services/device/deviceServices';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the file that the picker returns. Until then, the picker is cancelled. */
  setDocument: (name: string, content: string | Uint8Array<ArrayBuffer>) => void;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  let pickedDocument: PickedDocument | null = null;

  return {
    setDocument(name, content) {
      const file = new File([content], name);
      pickedDocument = { name, sizeBytes: file.size, file };
    },
    pickDocument: () => Promise.resolve(pickedDocument),
  };
}
