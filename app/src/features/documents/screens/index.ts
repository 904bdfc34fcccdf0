import type { ScreenTable } from '@/navigation/params';
import { DocumentsScreen } from './DocumentsScreen';
import { MyCertificateScreen } from './MyCertificateScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    Documents: undefined;
    Certificates: undefined;
    MyCertificate: undefined;
  }
}

export const documentScreens = {
  Documents: DocumentsScreen,
  Certificates: DocumentsScreen,
  MyCertificate: MyCertificateScreen,
} satisfies ScreenTable;
