// End-to-end tests read what the app printed or shared from this record.
const deviceOutput = { printed: [], shared: [], settingsOpenCount: 0 };
window.deviceOutput = deviceOutput;

// A dialog or download would block an automated browser, so only a person gets them.
const isInteractive = !navigator.webdriver;

function openPrintDialog(html) {
  if (!isInteractive) {
    return;
  }
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.onload = () => {
    frame.contentWindow.onafterprint = () => frame.remove();
    frame.contentWindow.print();
  };
  document.body.append(frame);
}

function downloadBlob(blob, fileName) {
  if (!isInteractive) {
    return;
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

function readBase64(blob) {
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.readAsDataURL(blob);
  });
}

export const printer = {
  async printHtml({ html, jobName }) {
    deviceOutput.printed.push({ html, jobName });
    openPrintDialog(html);
  },
};

export const sharing = {
  async sharePdf({ html, fileName }) {
    deviceOutput.shared.push({ html, fileName });
    openPrintDialog(html);
  },

  async shareFile({ blob, fileName }) {
    deviceOutput.shared.push({ fileName, base64: await readBase64(blob) });
    downloadBlob(blob, fileName);
  },

  async shareText(message) {
    deviceOutput.shared.push({ message });
    downloadBlob(new Blob([message]), 'message.txt');
  },
};

export async function openSettings() {
  deviceOutput.settingsOpenCount += 1;
}
