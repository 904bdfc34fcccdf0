import type { CallReply, Certificate, certificateCalls, City, Day, Id } from '@housing/domain';
import type { Context } from '../platform/context';
import { anyId } from '../platform/database/expressions';
import type { Download } from '../platform/http/route';
import { inBoth } from '../platform/pdf/renderPdf';
import { notFound } from '../platform/refusal';
import {
  certificateColumns,
  detailOf,
  visibleCertificates,
  type CertificateQuery,
  type Reader,
} from './certificateQueries';
import {
  codeLine,
  dayLine,
  nameLine,
  propertyLines,
  renderForms,
  type Form,
  type PrintedProperty,
} from './forms';

type Printed = Certificate & PrintedProperty & { idNumber: string; startDate: Day };

function readForPrint(certificates: CertificateQuery): Promise<Printed[]> {
  return certificates
    .select(certificateColumns)
    .select([
      detailOf('workers', 'idNumber').as('idNumber'),
      detailOf('properties', 'address').as('address'),
      detailOf('properties', 'district').as('district'),
      detailOf('properties', 'city').$castTo<City>().as('city'),
      detailOf('properties', 'licenceNo').as('licenceNo'),
      detailOf('contracts', 'startDate').as('startDate'),
    ])
    .orderBy('certificates.id')
    .execute();
}

function formOf(certificate: Printed): Form {
  const { status, issuedAt, startDate, validUntil } = certificate;
  const isRevoked = status === 'revoked';
  return {
    title: inBoth('pdfCertificate'),
    number: certificate.number,
    warning: isRevoked ? inBoth('pdfRevoked') : null,
    sections: [
      [
        nameLine('pdfWorker', certificate.workerName),
        codeLine('pdfIdNumber', certificate.idNumber),
        nameLine('pdfCompany', certificate.companyName),
      ],
      [
        ...propertyLines(certificate),
        codeLine('pdfRoom', certificate.roomLabel),
        codeLine('pdfBed', certificate.bedLabel),
      ],
      [
        dayLine('pdfIssued', issuedAt),
        ...(startDate > issuedAt ? [dayLine('pdfValidFrom', startDate)] : []),
        dayLine(isRevoked ? 'pdfRevokedOn' : 'pdfValidUntil', validUntil),
      ],
    ],
    note: inBoth(isRevoked ? 'pdfRevokedNote' : 'pdfCertificateNote'),
  };
}

export async function printCertificates(reader: Reader, { ids }: { ids: Id[] }): Promise<Download> {
  const found = await readForPrint(
    visibleCertificates(reader).where('certificates.id', '=', anyId(ids)),
  );
  if (found.length < ids.length) throw notFound();
  return renderForms(
    `${ids.length === 1 ? found[0]?.number : 'certificates'}.pdf`,
    found.map(formOf),
  );
}

export async function showMyCertificate(
  worker: Context<'worker'>,
): Promise<CallReply<typeof certificateCalls.showMine>> {
  const [mine] = await readForPrint(visibleCertificates(worker).where('endedAt', 'is', null));
  if (!mine) return { certificate: null };
  const { bytes } = await renderForms(`${mine.number}.pdf`, [formOf(mine)]);
  return { certificate: { ...mine, pdfBase64: Buffer.from(bytes).toString('base64') } };
}
