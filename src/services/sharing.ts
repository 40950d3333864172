import { shareAsync } from 'expo-sharing';

export interface Sharing {
  /** Opens the system share sheet. Resolves when the sheet closes, whether or not the user shared the file. */
  sharePdf(uri: string, title: string): Promise<void>;
}

export const deviceSharing: Sharing = {
  sharePdf: (uri, title) =>
    shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title }),
};
