import type { AdminContract } from '@warranty-garage/domain';
import { CONTRACT_STATUSES } from '@warranty-garage/domain/schemas';
import { Option } from 'commander';

import type { SuspendedLink } from '../../../services/admin/suspended-links';
import { type CommandGroup, examples, route, table } from '../frame';
import { each, moment, parseAmount, parseDistance } from '../frame/values';
import { contractSheet } from './views';

const NONE = 'none';

interface Terms {
  lastName?: string;
  coBuyer?: string;
  vin?: string;
  product?: string;
  productCode?: string;
  addOn?: string[];
  status?: string;
  cancelDate?: string;
  start?: string;
  end?: string;
  startOdometer?: number | typeof NONE;
  maxOdometer?: number | typeof NONE;
  deductible?: number | typeof NONE;
  currency?: string;
  benefit?: string[];
  dealer?: string;
  price?: number | typeof NONE;
  lienholder?: string;
}

/** Commander drops a null that a parser returns, so "none" stays a word until the body is built. */
const orNone = (parse: (typed: string) => number) => (typed: string) => (typed === NONE ? NONE : parse(typed));
const cleared = <Value>(value: Value) => (value === NONE ? null : value);

const bodyOf = (terms: Terms) => ({
  lastName: terms.lastName,
  coBuyerLastName: cleared(terms.coBuyer),
  vin: cleared(terms.vin),
  productName: terms.product,
  productCode: cleared(terms.productCode),
  addOnCodes: terms.addOn?.filter((code) => code !== NONE),
  status: terms.status,
  cancelDate: terms.cancelDate,
  startDate: terms.start,
  endDate: terms.end,
  startOdometerKm: cleared(terms.startOdometer),
  maxOdometerKm: cleared(terms.maxOdometer),
  deductible: cleared(terms.deductible),
  currency: terms.currency,
  benefits: terms.benefit,
  sellingDealer: cleared(terms.dealer),
  retailPrice: cleared(terms.price),
  lienholder: cleared(terms.lienholder),
});

const ONE_STEP_CHANGES = {
  cancel: 'Cancel a contract. Its holder sees it as cancelled, and its claims stay',
  release: 'Take a contract from the account that holds it, so that another can link it',
  confirm: 'After a corrected name or VIN, give the holder back their link, copy, price and phoned claims',
};

export const recordCommands: CommandGroup = (contracts, action) => {
  contracts
    .command('show <number>')
    .description('Show a contract and who has linked it')
    .addHelpText('after', examples('contracts show VSC-1042'))
    .action(
      action(async ({ api, show }, number: string) => {
        const contract = await api.get<AdminContract>(route`/contracts/${number}`);
        show(contract, contractSheet(contract));
      }),
    );

  contracts
    .command('publish <number>')
    .description('Add a contract, or change one. What you leave out stays as it is')
    .option('--last-name <name>', 'the purchaser’s last name')
    .option('--co-buyer <name>', 'a co-buyer’s last name, which links the contract too, or "none"')
    .option('--vin <vin>', 'a VIN or hull number, or "none"')
    .option('--product <name>', 'the product’s name')
    .option('--product-code <code>', 'a published product, whose terms the contract takes, or "none"')
    .option('--add-on <code>', 'a further product; repeat for each, or "none"; replaces the list', each(String))
    .addOption(new Option('--status <status>', 'active, for a new contract').choices(CONTRACT_STATUSES))
    .option('--cancel-date <YYYY-MM-DD>', 'the day of a cancellation, if not today')
    .option('--start <YYYY-MM-DD>', 'the first day')
    .option('--end <YYYY-MM-DD>', 'the last day')
    .option('--start-odometer <distance>', 'with its unit, such as 24310mi, or "none"', orNone(parseDistance))
    .option('--max-odometer <distance>', 'the reading at which it ends, or "none"', orNone(parseDistance))
    .option('--deductible <amount>', 'such as 100, or "none"', orNone(parseAmount))
    .option('--currency <code>', 'USD, for a new contract')
    .option('--benefit <text>', 'repeat for each; replaces the list', each(String))
    .option('--dealer <name>', 'the selling dealer, or "none"')
    .option('--price <amount>', 'what the customer paid for the contract, or "none"', orNone(parseAmount))
    .option('--lienholder <name>', 'the lender, or "none"')
    .addHelpText(
      'after',
      examples(
        'contracts publish VSC-1042 --last-name Okafor --product "Powertrain Plus" --start 2026-03-17 --end 2031-03-17 --max-odometer 100000mi --deductible 100',
        'contracts publish VSC-1042 --end 2032-03-17',
      ),
    )
    .action(
      action(async ({ api, show }, number: string, terms: Terms) => {
        const contract = await api.put<AdminContract>(route`/contracts/${number}`, bodyOf(terms));
        show(contract, contractSheet(contract));
      }),
    );

  contracts
    .command('suspended')
    .description('List the links that a changed name or VIN has suspended')
    .addHelpText('after', examples('contracts suspended'))
    .action(
      action(async ({ api, show }) => {
        const links = await api.get<SuspendedLink[]>('/suspended-links');
        show(
          links,
          table(links, {
            contract: (link) => link.contractNumber,
            'name now': (link) => link.lastName,
            'vin now': (link) => link.vin,
            account: (link) => `${link.accountName} <${link.email}>`,
            since: (link) => moment(link.suspendedAt),
          }),
        );
      }),
    );

  for (const [name, description] of Object.entries(ONE_STEP_CHANGES)) {
    contracts
      .command(`${name} <number>`)
      .description(description)
      .addHelpText('after', examples(`contracts ${name} VSC-1042`))
      .action(
        action(async ({ api, show }, number: string) => {
          const contract = await api.post<AdminContract>(route`/contracts/${number}/${name}`);
          show(contract, contractSheet(contract));
        }),
      );
  }

  contracts
    .command('transfer <number>')
    .description('Put a contract in a buyer’s name, and take it from the seller’s account')
    .requiredOption('--last-name <name>', 'the buyer’s last name')
    .option('--co-buyer <name>', 'the last name of the buyer’s co-buyer')
    .option('--lienholder <name>', 'the buyer’s lender')
    .option('--to-former-holder', 'let an account that it was earlier transferred from link it')
    .addHelpText('after', examples('contracts transfer VSC-1042 --last-name Lindqvist'))
    .action(
      action(async ({ api, show }, number: string, buyer: Terms & { toFormerHolder?: true }) => {
        const body = { ...bodyOf(buyer), toFormerHolder: buyer.toFormerHolder };
        const contract = await api.post<AdminContract>(route`/contracts/${number}/transfer`, body);
        show(contract, contractSheet(contract));
      }),
    );
};
