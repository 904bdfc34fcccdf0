import { certificateCalls, documentCalls } from '@housing/domain';
import { route } from '../platform/http/route';
import { printCertificates, showMyCertificate } from './certificatePdf';
import { listCompliance, readCompliance, uploadCompliance } from './compliance';
import { printContract } from './contractPdf';
import { issueCertificates } from './issueCertificates';
import {
  listCertificateIds,
  listCertificates,
  listNeeding,
  listNeedingIds,
} from './listCertificates';

export const documentRoutes = [
  route(certificateCalls.issue, issueCertificates),
  route(certificateCalls.list, listCertificates),
  route(certificateCalls.listIds, listCertificateIds),
  route(certificateCalls.listNeeding, listNeeding),
  route(certificateCalls.listNeedingIds, listNeedingIds),
  route(certificateCalls.pdf, (reader, { id }) => printCertificates(reader, { ids: [id] })),
  route(certificateCalls.selectionPdf, printCertificates, { ownTransaction: true }),
  route(certificateCalls.showMine, showMyCertificate),

  route(documentCalls.contractPdf, printContract),
  route(documentCalls.listCompliance, listCompliance),
  route(documentCalls.uploadCompliance, uploadCompliance),
  route(documentCalls.compliancePdf, readCompliance),
];
