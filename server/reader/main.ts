import type { LinkedFile } from '@warranty-garage/domain';

import { CONTENT_URL, headers, Refusal, request } from './link';
import { byId, show, showRefusal } from './page';

async function openPhoto(title: string): Promise<void> {
  const reply = await fetch(CONTENT_URL, { headers });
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
  const file = await request<LinkedFile>('');
  const { title, mimeType, textState } = file;
  document.title = byId('title').textContent = byId<HTMLAnchorElement>('save-photo').download = title;
  if (mimeType !== 'application/pdf') return openPhoto(title);

  byId('scanned').hidden = textState !== 'scanned';
  const { openPdf } = await import('./pdf');
  await openPdf(file);
}

byId('retry').onclick = () => location.reload();
// A browser that reuses this tab for another link changes only the part after `#`.
addEventListener('hashchange', () => location.reload());
open().catch((error: unknown) => (error instanceof Refusal ? showRefusal(error.status) : show('offline')));
