import type { Account } from './account';

/** One value for each signed-in account, made on first use. */
export function perAccount<Value>(create: (account: Account) => Value): (account: Account) => Value {
  const values = new WeakMap<Account, Value>();
  return (account) => {
    const value = values.get(account) ?? create(account);
    values.set(account, value);
    return value;
  };
}
