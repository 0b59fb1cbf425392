import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { matchManuals } from '../matching';

const entry = (make, model, yearFrom = 2020, yearTo = yearFrom) => ({ make, model, yearFrom, yearTo });
const match = (make, model, catalog, year = 2020, traits = {}) =>
  matchManuals({ type: 'vehicle', fuel: null, make, model, year, ...traits }, catalog);

describe('matching manuals to an asset', () => {
  it.each([
    ['Ford', 'F150', 'Ford', 'F-150'],
    ['FORD', 'f 150 King Ranch 4x4', 'Ford', 'F-150'],
    ['Chevy', 'Silverado 1500 LT', 'Chevrolet', 'Silverado 1500'],
    ['Volkswagen', 'Jetta 1.4T SE', 'VW', 'Jetta'],
    ['Mercedes', 'C Class', 'Mercedes-Benz', 'C-Class'],
    ['Toyota', 'RAV 4', 'Toyota', 'RAV4'],
    ['Toyota', 'Toyota Camry', 'Toyota', 'Camry'],
    ['Honda', 'Civic EX', 'Honda', 'Civic'],
    ['Honda', 'CRV EX-L', 'Honda', 'CR-V'],
    ['Honda', 'Civic Sport', 'Honda', 'Civic'],
    ['Mazda', '3', 'Mazda', 'Mazda3'],
    ['Tesla', 'Model 3 Long Range', 'Tesla', 'Model 3'],
    ['Citroen', 'C4', 'Citroën', 'C4'],
    ['Land Rover', 'Range Rover Sport SE', 'Land Rover', 'Range Rover Sport'],
    ['Mazda', 'CX-5 Grand Touring', 'Mazda', 'CX5'],
    ['Dodge', 'Charger R/T', 'Dodge', 'Charger'],
    ['Subaru', 'Outback 3.6R Limited', 'Subaru', 'Outback'],
    ['Toyota', 'RAV4 XLE Hybrid', 'Toyota', 'RAV4 Hybrid'],
    ['Toyota', 'RAV4 Prime (PHEV)', 'Toyota', 'RAV4 Prime'],
    ['Mercedes-Benz', 'GLC-Class', 'Mercedes', 'GLC'],
    ['Mercedes', 'C 300 4MATIC', 'Mercedes-Benz', 'C-Class'],
    ['BMW', '330i xDrive', 'BMW', '3 Series'],
    ['BMW', 'X5 xDrive40i', 'BMW', 'X5'],
    ['Lexus', 'RX350 F Sport', 'Lexus', 'RX'],
    ['Polestar', 'PS2', 'Polestar', 'Polestar 2'],
    ['Tesla', 'Y', 'Tesla', 'Model Y'],
    ['Dodge', 'Ram 1500', 'Ram', '1500'],
    ['DODGE', 'RAM1500 Big Horn', 'Ram', 'Ram 1500'],
    ['Dodge Ram', '1500', 'Ram', '1500'],
    ['Ram', 'Dodge Ram 1500', 'Ram', '1500'],
    ['Ram', '1500', 'Dodge', 'Ram 1500'],
    ['Hyundai', 'Genesis G80', 'Genesis', 'G80'],
  ])('takes %s %s for %s %s', (make, model, listedMake, listedModel) => {
    expect(match(make, model, [entry(listedMake, listedModel)]).matches).toHaveLength(1);
  });

  it('keeps a parent make’s other models apart from its sub-brand’s', () => {
    expect(match('Dodge', 'Ram 2500', [entry('Ram', '1500')]).matches).toEqual([]);
    expect(match('Seat', 'Leon', [entry('Cupra', 'Leon')]).matches).toEqual([]);
  });

  it.each([
    ['Toyota', 'Corolla', 'Corolla Cross'],
    ['Toyota', 'Camry', 'Camry Hybrid'],
    ['Toyota', 'Prius', 'Prius c'],
    ['Tesla', 'Model 3', 'Model Y'],
    ['Tesla', 'Model S', 'Model X'],
    ['Ford', 'Bronco', 'Bronco Sport'],
    ['Ford', 'F-150', 'F-150 Lightning'],
    ['Ford', 'F-150', 'F-250'],
    ['Ford', 'Mustang', 'Mustang Mach-E'],
    ['Jeep', 'Cherokee', 'Grand Cherokee'],
    ['Jeep', 'Grand Cherokee', 'Grand Cherokee L'],
    ['Mazda', 'CX-5', 'CX-50'],
    ['Land Rover', 'Range Rover', 'Range Rover Sport'],
    ['Audi', 'e-tron', 'e-tron GT'],
    ['BMW', 'M3', '3 Series'],
    ['BMW', '430i', '3 Series'],
    ['GMC', 'Yukon', 'Yukon Denali XL'],
    ['Hyundai', 'Genesis', 'Genesis Coupe'],
    ['Hyundai', 'Elantra N', 'Elantra N Line'],
    ['Lexus', 'RX 350', 'RX 450h'],
    ['Mercedes', 'GL-Class', 'GLS 450'],
    ['Toyota', 'Prius', 'Prius+'],
  ])('keeps the %s %s and %s apart', (make, one, other) => {
    expect(match(make, one, [entry(make, other)]).matches).toEqual([]);
    expect(match(make, other, [entry(make, one)]).matches).toEqual([]);
  });

  it.each([
    ['motorcycle', 'BMW', 'F 650 GS', 'F 650'],
    ['motorcycle', 'Kawasaki', 'Ninja H2 SX', 'Ninja H2'],
    ['boat', 'Zodiac', 'Pro 5.5', 'Pro 6.5'],
  ])('drops nothing from the name of a %s: %s %s is no %s', (type, make, model, other) => {
    expect(match(make, model, [entry(make, other)], 2020, { type }).matches).toEqual([]);
    expect(match(make, model.toLowerCase(), [entry(make, model)], 2020, { type }).matches).toHaveLength(1);
  });

  it('gives a hybrid the hybrid’s manual, though a VIN names both cars alike', () => {
    const catalog = [entry('Toyota', 'Camry'), entry('Toyota', 'Camry Hybrid'), entry('Toyota', 'Prius')];
    const listedFor = (model, fuel) =>
      match('Toyota', model, catalog, 2020, { fuel }).matches.map((each) => each.model);
    expect(listedFor('Camry LE', 'hybrid')).toEqual(['Camry Hybrid']);
    expect(listedFor('Camry LE', 'gasoline')).toEqual(['Camry']);
    expect(listedFor('Prius', 'hybrid')).toEqual(['Prius']);
  });

  it('gives an electric model its gasoline namesake’s manual only as a near miss', () => {
    const electric = (make, model, ...listed) =>
      match(
        make,
        model,
        listed.map((name) => entry(make, name)),
        2020,
        { fuel: 'bev' },
      );
    expect(electric('Ford', 'F-150 XLT', 'F-150')).toMatchObject({ matches: [], nearMisses: [{ differs: 'model' }] });
    expect(electric('Ford', 'F-150', 'F-150', 'F-150 Lightning').matches).toMatchObject([{ model: 'F-150 Lightning' }]);
    expect(electric('Nissan', 'Leaf SV', 'Leaf').matches).toHaveLength(1);
  });

  it('takes a longer name for a model of its own when the catalog lists it', () => {
    const { matches, nearMisses } = match('Honda', 'Civic Si', [entry('Honda', 'Civic'), entry('Honda', 'Civic Si')]);
    expect(matches).toEqual([entry('Honda', 'Civic Si')]);
    expect(nearMisses).toMatchObject([{ model: 'Civic', differs: 'model' }]);
  });

  it('offers nearby years and related models apart, closest first', () => {
    const catalog = [2010, 2018, 2021].map((year) => entry('Toyota', 'Corolla', year));
    const others = [entry('Toyota', 'Corolla Cross'), entry('Toyota', 'Camry'), entry('Honda', 'Corolla')];
    expect(match('Toyota', 'Corolla LE', [...catalog, ...others])).toMatchObject({
      matches: [],
      nearMisses: [
        { yearFrom: 2021, differs: 'year' },
        { yearFrom: 2018, differs: 'year' },
        { model: 'Corolla Cross', differs: 'model' },
      ],
    });
  });

  it('matches exactly the years in range, and never lists an entry both ways', () => {
    const year = fc.integer({ min: 2010, max: 2020 });
    fc.assert(
      fc.property(year, year, year, (owned, from, to) => {
        const { matches, nearMisses } = match('Kia', 'Soul', [entry('Kia', 'Soul', from, to)], owned);
        expect(matches.length === 1).toBe(from <= owned && owned <= to);
        expect(matches.length + nearMisses.length).toBeLessThanOrEqual(1);
      }),
    );
  });
});
