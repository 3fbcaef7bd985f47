import { makeAutoObservable, runInAction } from 'mobx';

/** Stores hold plain values that are replaced whole, so nothing is made observable in depth. */
export function makeStore(store: object): void {
  makeAutoObservable(store, undefined, { deep: false });
}

/** Changes a store's fields after an `await`, where its method's own action has ended. */
export function assign<Store extends object>(store: Store, changes: Partial<NoInfer<Store>>): void {
  runInAction(() => Object.assign(store, changes));
}
