import type { AdminContract, ContractListing } from '@warranty-garage/domain';

import type { HistoryEntry } from '../../../services/contracts/history';
import { record, table } from '../frame';
import { count, distance, moment, money } from '../frame/values';

function linkOf({ link }: AdminContract): string {
  if (!link) return 'not linked';
  const holder = `${link.email} since ${moment(link.linkedAt)}`;
  return link.status === 'suspended' ? `SUSPENDED until you confirm or release it: ${holder}` : holder;
}

export const contractSheet = (contract: AdminContract) =>
  record({
    Contract: contract.contractNumber,
    Status: contract.status,
    'Cancelled on': contract.cancelDate,
    Holder: contract.lastName,
    'Co-buyer': contract.coBuyerLastName,
    VIN: contract.vin,
    Product: contract.productName + (contract.productCode ? ` (${contract.productCode})` : ''),
    Term: `${contract.startDate} to ${contract.endDate}`,
    'Starts at': distance(contract.startOdometerKm),
    'Ends at': distance(contract.maxOdometerKm) ?? 'no distance limit',
    Deductible: money(contract.deductible, contract.currency),
    Benefits: contract.benefits.join('\n'),
    'Sold by': contract.sellingDealer,
    Price: money(contract.retailPrice, contract.currency),
    Lienholder: contract.lienholder,
    'Signed copy': contract.copy ? `${count(contract.copy.sizeBytes)} bytes` : 'none',
    'Copy withheld': contract.copyWithheld ? 'it is an earlier holder’s; attach one for this holder' : null,
    Account: linkOf(contract),
  });

export const contractList = (contracts: ContractListing[]): string =>
  table(
    contracts,
    {
      contract: (contract) => contract.contractNumber,
      holder: ({ lastName, coBuyerLastName }) => lastName + (coBuyerLastName ? ` and ${coBuyerLastName}` : ''),
      vin: (contract) => contract.vin,
      product: (contract) => contract.productName,
      status: (contract) => contract.status,
      ends: (contract) => contract.endDate,
      dealer: (contract) => contract.sellingDealer,
    },
    'No contracts match.',
  );

function describeChange({ field, from, to }: HistoryEntry['changes'][number]): string {
  const label = field.replace(/Km$/, '').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  function shown(value: unknown) {
    if (value === null || (Array.isArray(value) && value.length === 0)) return 'none';
    if (typeof value === 'number') return field.endsWith('Km') ? distance(value) : value.toFixed(2);
    return typeof value === 'string' ? value : JSON.stringify(value);
  }
  return `${label}: ${from === null ? '' : `${shown(from)} → `}${shown(to)}`;
}

export const historyList = (entries: HistoryEntry[]): string =>
  table(entries, {
    when: ({ at }) => moment(at),
    who: ({ actor }) => actor,
    what: ({ event, claimNumber }) => event.replace(/^claim/, claimNumber ?? '').replaceAll('_', ' '),
    details: ({ changes, note }) => [...changes.map(describeChange), note].filter(Boolean).join('\n'),
  });
