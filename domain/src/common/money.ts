/** The API carries money in major units (`1234.56`); the database keeps whole hundredths of them. */
export const toMinorUnits = (amount: number): number => Math.round(amount * 100);

export const fromMinorUnits = (minor: number): number => minor / 100;
