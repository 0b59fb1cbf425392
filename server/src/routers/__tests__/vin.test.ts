import { expect, test } from 'vitest';

import { testServer } from '../../../test/harness';

async function decoder(mode: 'production' | 'stand-in' = 'production') {
  const owner = await (await testServer({ mode })).newOwner();
  return (vin: string) => owner.get(`/vin/${encodeURIComponent(vin)}/decode`);
}

test('decodes cars with their fuel, however the VIN is typed', async () => {
  const decode = await decoder();
  expect((await decode('4t1bf1fk5-gu 000001')).body).toEqual({
    vin: '4T1BF1FK5GU000001',
    year: 2016,
    make: 'Toyota',
    model: 'Camry',
    type: 'vehicle',
    fuel: 'gasoline',
    usMarket: true,
  });
  expect((await decode('JTDKARFU0H3000001')).body).toMatchObject({ model: 'Prius', fuel: 'hybrid' });
  expect((await decode('JTMAB3FV0MD000001')).body).toMatchObject({ model: 'RAV4 Prime', fuel: 'phev' });
  expect((await decode('5YJ3E1EA7KF000001')).body).toMatchObject({ model: 'Model 3', fuel: 'bev' });
  expect((await decode('1FT7W2BT5KE000001')).body).toMatchObject({ model: 'F-250', fuel: 'diesel' });
});

test('a pattern that names a factory must fit the rest of the VIN too', async () => {
  const decode = await decoder();
  expect((await decode('1D7RV1CT0BS000001')).body.model).toBe('Ram');
  expect((await decode('1D7RE3GK0BS000001')).body.model).toBe('Dakota');
  expect((await decode('1GCEK19T01Z000001')).body.model).toBe('Silverado');
});

test('where two models’ patterns tie, the one whose other patterns fit wins', async () => {
  const decode = await decoder();
  expect((await decode('1FTFW5L85RFB00001')).body).toMatchObject({ year: 2024, make: 'Ford', model: 'F-150' });
  expect((await decode('1FTFW5HT0REC00001')).body).toMatchObject({ model: 'F-550', fuel: 'diesel' });
});

test('a car sold only in Canada gives what is sure', async () => {
  expect((await (await decoder())('5TDGSKFC7RS100001')).body).toMatchObject({
    year: 2024,
    model: null,
    usMarket: false,
  });
});

test('never reads a motorcycle, a trailer or a European car as 30 years older', async () => {
  const decode = await decoder();
  expect((await decode('JH2SC7900JK000001')).body).toMatchObject({ year: 2018, make: 'Honda', type: 'motorcycle' });
  expect((await decode('4X4TWDB20KA000001')).body).toMatchObject({ year: 2019, make: 'Forest River', type: null });
  expect((await decode('WVGZZZ5NZEW012345')).body).toMatchObject({
    year: null,
    make: 'Volkswagen',
    model: null,
    usMarket: false,
  });
});

test('says when it knows nothing, and when the VIN is not one', async () => {
  const decode = await decoder();
  expect(await decode('11111111111111111')).toMatchObject({ status: 404, body: { code: 'vin_not_decoded' } });
  for (const vin of ['4T1BF1FK5GU00000', '4T1BF1FK5GUO00001']) {
    expect(await decode(vin)).toMatchObject({ status: 400, body: { errors: [{ field: 'vin' }] } });
  }
});

test('the stand-in decodes any valid VIN, and keeps what the data says', async () => {
  const decode = await decoder('stand-in');
  expect((await decode('11111111111111111')).body).toMatchObject({ year: 2022, make: 'Toyota', model: 'Camry' });
  expect((await decode('JTDKARFU0H3000001')).body.model).toBe('Prius');
  expect((await decode('WVGZZZ5NZEW012345')).body).toMatchObject({ year: 2022, make: 'Volkswagen', model: 'Stand-in' });
});
