import { formatMoney, isolateName, type ContractPeriod, type Id } from '@housing/domain';
import { showContract } from '../contracts/showContract';
import type { Context } from '../platform/context';
import type { Download } from '../platform/http/route';
import { inBoth } from '../platform/pdf/renderPdf';
import { codeLine, dayLine, nameLine, renderForms, type FormLine } from './forms';

function periodLines(period: ContractPeriod): FormLine[] {
  return [
    codeLine('pdfPeriod', `${period.startDate} – ${period.endDate}`),
    codeLine('pdfBedRate', formatMoney(period.bedRateHalalas, 'en')),
    ...period.fees.map(({ name, amountHalalas }) => ({
      label: { en: isolateName(name), ar: isolateName(name) },
      value: formatMoney(amountHalalas, 'en'),
    })),
    codeLine('pdfBedCount', period.bedCount),
    codeLine('pdfMonthlyTotal', formatMoney(period.monthlyTotalHalalas, 'en')),
  ];
}

export async function printContract(
  reader: Context<'company' | 'staff'>,
  { id }: { id: Id },
): Promise<Download> {
  const contract = await showContract(reader, { id });
  const { status, leavingBeds, leavingOn } = contract;
  const { crNumber, address, licenceNo } = await reader.db
    .selectFrom(['companies', 'properties'])
    .select(['crNumber', 'address', 'licenceNo'])
    .where('companies.id', '=', contract.companyId)
    .where('properties.id', '=', contract.propertyId)
    .executeTakeFirstOrThrow();
  const parties = [
    nameLine('pdfCompany', contract.companyName),
    codeLine('pdfCrNumber', crNumber),
    nameLine('pdfProperty', contract.propertyName),
    nameLine('pdfAddress', address),
    codeLine('pdfLicence', licenceNo),
  ];
  const dates = [
    dayLine('pdfStartDate', contract.startDate),
    dayLine('pdfLastDay', contract.lastDay),
    ...(leavingOn ? [codeLine('pdfLeavingBeds', `${leavingBeds} (${leavingOn})`)] : []),
    dayLine('pdfPrintedOn', reader.today),
  ];
  return renderForms(`contract-${id}.pdf`, [
    {
      title: inBoth('pdfContract'),
      number: `#${id}`,
      warning: status === 'active' ? null : inBoth(`pdfStatus.${status}`),
      sections: [parties, dates, ...contract.periods.map(periodLines)],
      note: inBoth('pdfContractNote'),
    },
  ]);
}
