import { useCallback, useEffect, useState } from 'react';
import { nameOf } from '../../src/core/paths';
import type { Desk } from './bridgeClient';
import type { PickRequest, StandInPhone } from './standInPhone';

type Folder = Awaited<ReturnType<Desk['describePath']>>;

/** Stands in for the system's file and folder pickers, over this computer's files. */
export function PathPicker({ phone, request: { kind, resolve } }: { phone: StandInPhone; request: PickRequest }) {
  const { samples, emptyFolder, drives, home } = phone.setup;
  const [folder, setFolder] = useState<Folder>();
  const [error, setError] = useState('');

  const visit = useCallback(
    (path: string, choosesFolder = false) => {
      phone
        .desk()
        .describePath(path)
        .then(
          (found) => {
            setError('');
            if (kind === 'file' ? !found.isFolder : found.isFolder && choosesFolder) resolve(found);
            else if (found.isFolder) setFolder(found);
          },
          () => setError(`Cannot open ${path}`),
        );
    },
    [phone, kind, resolve],
  );
  useEffect(() => visit(kind === 'file' ? samples : emptyFolder), [visit, kind, samples, emptyFolder]);

  return (
    <dialog
      className="dev picker"
      lang="en"
      dir="ltr"
      aria-label={`Pick a ${kind}`}
      ref={(dialog) => dialog?.showModal()}
      onCancel={() => resolve()}
    >
      <h2>Pick a {kind} on this computer</h2>
      <p>
        {kind === 'folder' &&
          !phone.conditions.isUnplugged &&
          drives.map((path) => (
            <button key={path} onClick={() => visit(path, true)}>
              {nameOf(path)}
            </button>
          ))}
        <button onClick={() => visit(samples)}>Samples</button>
        <button onClick={() => visit(home)}>Home</button>
      </p>
      <form action={(form) => visit((form.get('path') as string).trim(), true)}>
        <input name="path" aria-label="Path" placeholder="Type a path and press Enter" />
      </form>
      {error && <p role="alert">{error}</p>}
      <code>{folder?.path}</code>
      <ul>
        {folder &&
          [{ name: '../', path: folder.parent }, ...folder.children].map(({ name, path }) => (
            <li key={name}>
              <button onClick={() => visit(path)}>{name}</button>
            </li>
          ))}
      </ul>
      <p>
        {kind === 'folder' && <button onClick={() => resolve(folder)}>Choose this folder</button>}
        <button onClick={() => resolve()}>Cancel</button>
      </p>
    </dialog>
  );
}
