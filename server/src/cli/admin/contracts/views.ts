import type { AdminContract, ContractListing } from '@warranty-garage/domain';

import type { HistoryEntry } from '../../../services/contracts/history';
import { balanceTable } from '../balances';
import { record, table } from '../frame';
import { count, describeChange, distance, moment, money } from '../frame/values';

function linkOf({ link }: AdminContract): string {
  if (!link) return 'not linked';
  const holder = `${link.email} since ${moment(link.linkedAt)}`;
  return link.status === 'suspended' ? `SUSPENDED until you confirm or release it: ${holder}` : holder;
}

const contractFacts = (contract: AdminContract) =>
  record({
    Contract: contract.contractNumber,
    Status: contract.status,
    'Cancelled on': contract.cancelDate,
    Holder: contract.lastName,
    'New holder since':
      contract.heldSince && `${moment(contract.heldSince)}; if the name was only corrected, run \`contracts confirm\``,
    'Co-buyer': contract.coBuyerLastName,
    VIN: contract.vin,
    Product: contract.productName + (contract.productCode ? ` (${contract.productCode})` : ''),
    Revision: contract.product?.revision,
    'Add-ons': contract.addOns?.map(({ name, code, revision }) => `${name} (${code}, revision ${revision})`).join('\n'),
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

export const contractSheet = (contract: AdminContract): string =>
  [contractFacts(contract), balanceTable(contract)].filter(Boolean).join('\n\n');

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

export const historyList = (entries: HistoryEntry[]): string =>
  table(entries, {
    when: ({ at }) => moment(at),
    who: ({ actor }) => actor,
    what: ({ event, claimNumber }) => event.replace(/^claim/, claimNumber ?? '').replaceAll('_', ' '),
    details: ({ changes, note }) => [...changes.map(describeChange), note].filter(Boolean).join('\n'),
  });
