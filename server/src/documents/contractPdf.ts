import { formatMoney, isolateName, type ContractPeriod, type Id } from '@housing/domain';
import { showContract } from '../contracts/showContract';
import type { Context } from '../platform/context';
import type { Download } from '../platform/http/route';
import { inBoth, type Bilingual } from '../platform/pdf/renderPdf';
import { codeLine, dayLine, nameLine, propertyLines, renderForms, type FormLine } from './forms';

function moneyLine(label: Bilingual, halalas: number): FormLine {
  return { label, value: { en: formatMoney(halalas, 'en'), ar: formatMoney(halalas, 'ar') } };
}

function periodLines(period: ContractPeriod): FormLine[] {
  return [
    dayLine('pdfPeriodFrom', period.startDate),
    dayLine('pdfPeriodTo', period.endDate),
    moneyLine(inBoth('pdfBedRate'), period.bedRateHalalas),
    ...period.fees.map(({ name, amountHalalas }) =>
      moneyLine({ en: isolateName(name), ar: isolateName(name) }, amountHalalas),
    ),
    moneyLine(inBoth('pdfPerBed'), period.perBedHalalas),
    codeLine('pdfBedCount', period.bedCount),
    moneyLine(inBoth('pdfMonthlyTotal'), period.monthlyTotalHalalas),
  ];
}

export async function printContract(
  reader: Context<'company' | 'staff'>,
  { id }: { id: Id },
): Promise<Download> {
  const contract = await showContract(reader, { id });
  const { status, departures } = contract;
  const { crNumber, ...property } = await reader.db
    .selectFrom(['companies', 'properties'])
    .select(['crNumber', 'properties.name as propertyName', 'properties.city'])
    .select(['address', 'district', 'licenceNo'])
    .where('companies.id', '=', contract.companyId)
    .where('properties.id', '=', contract.propertyId)
    .executeTakeFirstOrThrow();
  const parties = [
    nameLine('pdfCompany', contract.companyName),
    codeLine('pdfCrNumber', crNumber),
    ...propertyLines(property),
  ];
  const dates = [
    dayLine('pdfStartDate', contract.startDate),
    dayLine('pdfLastDay', contract.lastDay),
    ...departures.flatMap(({ beds, leavesOn }) => [
      codeLine('pdfLeavingBeds', beds),
      dayLine('pdfLeavingOn', leavesOn),
    ]),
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
