import { certificateCalls, documentCalls } from '@housing/domain';
import { defineDownload, defineMutation, definePagedQuery, defineQuery } from '@/store';

export const useCertificates = definePagedQuery(certificateCalls.list, { keptOffline: true });
export const useCertificateIds = defineMutation(certificateCalls.listIds);
export const useNeeding = definePagedQuery(certificateCalls.listNeeding);
export const useNeedingIds = defineMutation(certificateCalls.listNeedingIds);
export const useIssue = defineMutation(certificateCalls.issue);
export const useCertificatesPdf = defineDownload(certificateCalls.selectionPdf);
export const useMyCertificate = defineQuery(certificateCalls.showMine, { keptOffline: true });

export const useContractPdf = defineDownload(documentCalls.contractPdf);
export const useCompliance = definePagedQuery(documentCalls.listCompliance);
export const useCompliancePdf = defineDownload(documentCalls.compliancePdf);
export const useUploadCompliance = defineMutation(documentCalls.uploadCompliance);
