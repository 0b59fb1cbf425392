import type { LinkedFile } from '@warranty-garage/domain';

import { byId, show, showRefusal } from './page';

const CONTENT = '/api/linked-file/content';

const place = new URLSearchParams(location.hash.slice(1));
const headers = { authorization: `Bearer ${place.get('link') ?? ''}` };

async function openPhoto(title: string): Promise<void> {
  const reply = await fetch(CONTENT, { headers });
  if (!reply.ok) return showRefusal(reply.status);
  const photo = byId<HTMLImageElement>('photo');
  photo.alt = title;
  photo.src = byId<HTMLAnchorElement>('save-photo').href = URL.createObjectURL(await reply.blob());
  await photo.decode().then(
    () => {
      photo.hidden = false;
      show('open');
    },
    () => show('photo-type'),
  );
}

async function open(): Promise<void> {
  const reply = await fetch('/api/linked-file', { headers });
  if (!reply.ok) return showRefusal(reply.status);
  const { title, mimeType, textState } = (await reply.json()) as LinkedFile;
  document.title = byId('title').textContent = byId<HTMLAnchorElement>('save-photo').download = title;
  if (mimeType !== 'application/pdf') return openPhoto(title);

  byId('scanned').hidden = textState !== 'scanned';
  const { openPdf } = await import('./pdf');
  await openPdf({ url: CONTENT, headers, page: Number(place.get('page')), words: place.getAll('find') });
}

byId('retry').onclick = () => location.reload();
// A browser that reuses this tab for another link changes only the part after `#`.
addEventListener('hashchange', () => location.reload());
open().catch(() => show('offline'));
