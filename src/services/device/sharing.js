import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };
// Android names the PDF with File.createTempFile, which rejects a shorter prefix.
const MIN_PDF_NAME_LENGTH = 3;

/** File names can contain a customer's name, which must not become a path or a URL fragment. */
const sanitizeFileName = fileName => fileName.replace(/[\s/\\:*?"<>|#%]+/g, '-');

async function openShareSheet(options) {
  await Share.open({ ...options, failOnCancel: false });
}

function readBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const sharing = {
  /** `fileName` has no extension; `pageSize` is in points. */
  async sharePdf({ html, fileName, pageSize = A4_SIZE_IN_POINTS }) {
    // Without `directory` the file is in the cache, which the share provider is allowed to expose.
    const { filePath } = await generatePDF({
      html,
      fileName: sanitizeFileName(fileName).padEnd(MIN_PDF_NAME_LENGTH, '-'),
      shouldPrintBackgrounds: true,
      ...pageSize,
    });
    await openShareSheet({ url: encodeURI(`file://${filePath}`), type: 'application/pdf' });
  },

  /** `fileName` includes its extension. */
  async shareFile({ blob, fileName }) {
    // Android cannot parse a data URL whose MIME type has parameters, such as a charset.
    const [type] = blob.type.split(';');
    const safeName = sanitizeFileName(fileName);
    await openShareSheet({
      url: `data:${type};base64,${await readBase64(blob)}`,
      type,
      // Android appends the extension of the MIME type itself.
      filename: Platform.OS === 'android' ? safeName.replace(/\.\w+$/, '') : safeName,
      useInternalStorage: true,
    });
  },

  shareText(message) {
    return openShareSheet({ message });
  },
};
