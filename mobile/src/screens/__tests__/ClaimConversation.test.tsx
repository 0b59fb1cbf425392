import { aClaim } from '@test/claims';
import { anAsset, TODAY } from '@test/fixtures';
import { advance, fill, press, relaunch, renderApp, setOnline } from '@test/render';
import { problem, server } from '@test/server';
import { screen } from '@testing-library/react-native';
import { plusDays } from '@warranty-garage/domain';

import { aContract } from '../../../../domain/test/contracts';

const SEND = 'POST /claims/cl1/messages';

const open = (url: string, ...claims: object[]) =>
  renderApp(url, { assets: [anAsset()], api: { 'GET /claims': claims, [SEND]: claims[0] } });

async function expectTexts(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(await screen.findByText(text)).toBeVisible();
}

describe('the bill', () => {
  const approved = (fields: object) => open('/claims/cl1', aClaim(fields, ['in_review'], ['approved']));

  test('says what the owner pays, with rental on its own line, and keeps the call button', async () => {
    const benefits = [{ benefit: 'Rental car', amount: 105, days: 3, visits: 1, extra: true }];
    await approved({ approvedAmount: 1015, repairTotal: 1460, deductible: 100, payee: 'shop', benefits });
    await expectTexts('$1,460', 'Plan pays the shop', '$910', 'You pay $550', 'Including your $100 deductible');
    await expectTexts('Rental car, 3 days', 'Plan pays $105', 'Call 800-555-0100');
  });

  test('doesn’t say that the plan pays $0 for a claim that is all towing', async () => {
    await approved({
      approvedAmount: 85,
      benefits: [{ benefit: 'Towing', amount: 85, days: 0, visits: 1, extra: true }],
    });
    await expectTexts('Towing', 'Plan pays $85');
    expect(screen.queryByText('$0')).toBeNull();
  });

  test('guesses no share without a total', async () => {
    await approved({ approvedAmount: 910, deductible: 100 });
    await expectTexts('Your deductible', /^Your share isn’t on file/);
    expect(screen.queryByText(/You pay/)).toBeNull();
  });
});

test.each([[[]], [[['paid']]]])(
  'a withdrawn approval shows its reason and old amount, and no payment (%j)',
  async (later) => {
    const withdrawal = { kind: 'withdrawal', changes: [{ field: 'approvedAmount', from: 1840, to: 0 }] };
    const moves: any = [['in_review'], ['approved'], ['approved', 'A mistake.', withdrawal], ...later];
    await open('/claims/cl1', aClaim({ approvedAmount: 0, paidAmount: 0, authorizationNumber: 'A-1' }, ...moves));
    await expectTexts('Why the approval was withdrawn', 'Approved: was $1,840, now $0');
    expect(screen.queryByText(/^Paid$|gone out|Payment follows|A-1/)).toBeNull();
  },
);

test('a request shows in the Garage until a reply is queued, whose draft outlives the app', async () => {
  const claim = aClaim({ waitingOn: 'owner', eventsRead: 2 }, ['in_review', 'Which shop?', { asksOwner: true }]);
  await open('/', claim);
  await press(/Waiting for you/);
  await press('Reply');
  await press('Send');
  await expectTexts('Write a message, or add a file.');
  await fill('Your message', 'Hill Street.');
  await advance(50);

  await relaunch('/claims/cl1');
  await press('Continue');
  expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('Hill Street.');
  await setOnline(false);
  await press('Send');
  await expectTexts('Queued');
  expect(screen.queryByText('Waiting for you')).toBeNull();
  await setOnline(true);
  await advance(50);
  expect(server.requests(SEND)).toMatchObject([{ body: { text: 'Hill Street.', eventsSeen: 2, asksReview: false } }]);
});

test('a denial takes a request for a review, which can be edited if it is refused', async () => {
  await open('/claims/cl1', aClaim({}, ['in_review'], ['denied', 'Wear.']));
  server.on(SEND, problem(409, 'photo_limit', 'Too many files.'));
  await press('Ask for a review');
  await fill('Your message', 'It is new.');
  await press('Send');
  await expectTexts('Too many files.');
  expect(server.requests(SEND)).toMatchObject([{ body: { asksReview: true } }]);
  await press('Edit');
  expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('It is new.');
});

test('a claim and its follow-up link to each other', async () => {
  const followUp = aClaim({ id: 'cl2', claimNumber: 'CL-100002', followUpOf: 'CL-100001' });
  await open('/claims/cl1', followUp, aClaim({ followUp: 'CL-100002' }, ['in_review'], ['denied', 'Wear.']));
  await press(/Continued as CL-100002/);
  await expectTexts('Follow-up to CL-100001');
});

test.each([
  [30, 1],
  [31, 0],
])('%i days after its end, a contract says how to phone in a loss %i times', async (days, times) => {
  const { product: _product, ...contract } = aContract({ id: 'c1', assetId: 'a1', endDate: plusDays(TODAY, -days) });
  await renderApp('/contracts/c1', { assets: [anAsset()], api: { 'GET /contracts': [contract] } });
  await expectTexts('No claims on this contract.');
  expect(screen.queryAllByText(/^Call by .* and quote VSC-1/)).toHaveLength(times);
});
