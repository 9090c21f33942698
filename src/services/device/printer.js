import RNPrint from 'react-native-print';

export const printer = {
  /** Opens the system print dialog. Resolves whether the user prints or cancels. */
  async printHtml({ html, jobName }) {
    await RNPrint.print({ html, jobName });
  },
};
