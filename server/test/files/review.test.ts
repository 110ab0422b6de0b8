import { addDays } from 'date-fns';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createFile } from '../../dev/factories/files.js';
import { createEquipment } from '../../dev/factories/fleet.js';
import { setUpTestServer } from '../support/test-server.js';
import { createBlankImage, createUploader, measureDarkShare } from './support.js';

const server = setUpTestServer();
const blankPage = await createBlankImage(200, 100).png().toBuffer();
const BOX = { pageIndex: 0, x: 0.1, y: 0.2, width: 0.3, height: 0.2 };
const BOX_REGION = { left: 20, top: 20, width: 60, height: 20 };

async function createUnreviewedFile() {
  const uploader = await createUploader(server);
  const content = await sharp(blankPage).jpeg().toBuffer();
  const key = await createFile(server.context, uploader.account, { maskStatus: 'needsReview', content });
  const { blobId } = await server.context.db
    .selectFrom('files')
    .select('blobId')
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  return { ...uploader, key, blobId };
}

describe('an unreadable document', () => {
  test('needs review within 7 days', async () => {
    const { body } = await (await createUploader(server)).uploadFiles([blankPage]);
    const minutesToDeadline = (Date.parse(body.reviewDeadline) - addDays(server.clock.getNow(), 7).getTime()) / 60_000;
    expect(body.maskStatus).toBe('needsReview');
    expect(Math.abs(minutesToDeadline)).toBeLessThan(2);
  });

  test('is refused to others with 403', async () => {
    const { key } = await createUnreviewedFile();
    await (await createUploader(server)).http.get(`/files/${key}`).expect(403);
  });

  test('hides its metadata and pages from others', async () => {
    const { key } = await createUnreviewedFile();
    const { http } = await createUploader(server);
    await http.get(`/files/${key}/metadata`).expect(404);
    await http.get(`/files/${key}/pages/0`).expect(404);
  });

  test("is released by its uploader's statement that it shows no number", async () => {
    const { http, uploadFiles } = await createUploader(server);
    const { fileKey } = (await uploadFiles([blankPage])).body;
    const { body } = await http.post(`/files/${fileKey}/no-number-statement`).expect(200);
    expect(body).toMatchObject({ maskStatus: 'notApplicable', reviewDeadline: null, allowedActions: ['addMasks'] });
  });

  test('cannot be released by that statement when it is an ID card', async () => {
    const { http, uploadFiles } = await createUploader(server);
    const { fileKey } = (await uploadFiles([blankPage], { purpose: 'idCard' })).body;
    await http.post(`/files/${fileKey}/no-number-statement`).expect(409);
  });
});

describe('manual masking', () => {
  test('marks the file as masked', async () => {
    const { http, key } = await createUnreviewedFile();
    await http
      .post(`/files/${key}/masks`)
      .send({ boxes: [BOX] })
      .expect(200);
    expect((await http.get(`/files/${key}/metadata`)).body).toMatchObject({
      maskStatus: 'masked',
      reviewDeadline: null,
    });
  });

  test('deletes the previous copy', async () => {
    const { http, key, blobId } = await createUnreviewedFile();
    await http
      .post(`/files/${key}/masks`)
      .send({ boxes: [BOX] })
      .expect(200);
    await server.runQueuedJobs();
    await expect(server.context.fileStore.readBlob(blobId)).rejects.toThrow('ENOENT');
  });

  test('keeps the earlier masks of every page', async () => {
    const { http, uploadFiles, downloadContent } = await createUploader(server);
    const { fileKey } = (await uploadFiles([blankPage, blankPage, blankPage])).body;
    await http.post(`/files/${fileKey}/masks`).send({ boxes: [BOX] });
    const { body } = await http.post(`/files/${fileKey}/masks`).send({ boxes: [{ ...BOX, pageIndex: 2 }] });
    const pages = await Promise.all(body.pages.map(({ path }: { path: string }) => downloadContent(path)));
    const darkShares = await Promise.all(pages.map((page) => measureDarkShare(page, BOX_REGION)));
    expect(darkShares.map(Math.round)).toEqual([1, 0, 1]);
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'covers what was under the box on a photo with EXIF orientation %i',
    async (orientation) => {
      const marker = {
        input: { create: { width: 40, height: 20, channels: 3, background: 'red' } },
        left: 20,
        top: 10,
      } as const;
      const photo = await sharp(blankPage).composite([marker]).withMetadata({ orientation }).jpeg().toBuffer();
      const displayed = await sharp(photo).autoOrient().raw().toBuffer({ resolveWithObject: true });
      const { info } = await sharp(displayed.data, { raw: displayed.info })
        .trim({ threshold: 60 })
        .toBuffer({ resolveWithObject: true });
      const { width, height } = displayed.info;
      const box = {
        pageIndex: 0,
        x: -info.trimOffsetLeft! / width,
        y: -info.trimOffsetTop! / height,
        width: info.width / width,
        height: info.height / height,
      };

      const { http, uploadFiles, downloadContent } = await createUploader(server);
      const { fileKey } = (await uploadFiles([photo])).body;
      await http
        .post(`/files/${fileKey}/masks`)
        .send({ boxes: [box] })
        .expect(200);

      const pixels = await sharp(await downloadContent(`/files/${fileKey}`))
        .raw()
        .toBuffer();
      const redPixels = pixels.filter((value, index) => index % 3 === 0 && value - pixels[index + 1]! > 100);
      expect(redPixels).toHaveLength(0);
    },
  );

  test('clips a box that extends past the page', async () => {
    const { http, key } = await createUnreviewedFile();
    await http
      .post(`/files/${key}/masks`)
      .send({ boxes: [{ ...BOX, x: 0.999, y: 0.999, width: 1 }] })
      .expect(200);
  });

  test('refuses a box on a page that does not exist', async () => {
    const { http, key } = await createUnreviewedFile();
    await http
      .post(`/files/${key}/masks`)
      .send({ boxes: [{ ...BOX, pageIndex: 1 }] })
      .expect(422);
  });

  test("refuses another user's file", async () => {
    const { key } = await createUnreviewedFile();
    await (
      await createUploader(server)
    ).http
      .post(`/files/${key}/masks`)
      .send({ boxes: [BOX] })
      .expect(404);
  });
});

describe('clean-up', () => {
  async function createAttachedFile(maskStatus: 'masked' | 'needsReview') {
    const uploader = await createUploader(server);
    await createEquipment(server.context, uploader.account);
    const files = server.context.db
      .updateTable('files')
      .set({ maskStatus })
      .where('ownerUserId', '=', uploader.account.id);
    return { ...uploader, ...(await files.returning(['key', 'blobId']).executeTakeFirstOrThrow()) };
  }

  test('keeps an unreviewed file until its deadline', async () => {
    const { http, key } = await createUnreviewedFile();
    await server.advanceClock(7 * 24 - 1);
    await http.get(`/files/${key}/pages/0`).expect(200);
  });

  test('deletes the content of an attached file that is unreviewed after 7 days', async () => {
    const { http, key, blobId } = await createAttachedFile('needsReview');
    await server.advanceClock(7 * 24 + 1);
    await http.get(`/files/${key}/pages/0`).expect(410);
    await expect(server.context.fileStore.readBlob(blobId)).rejects.toThrow('ENOENT');
  });

  test('deletes an upload that was never attached', async () => {
    const { http, key, blobId } = await createUnreviewedFile();
    await server.context.db.updateTable('files').set({ maskStatus: 'masked' }).where('key', '=', key).execute();
    await server.advanceClock(8 * 24);
    await http.get(`/files/${key}/metadata`).expect(404);
    await expect(server.context.fileStore.readBlob(blobId)).rejects.toThrow('ENOENT');
  });

  test('deletes a file that is detached after its first check', async () => {
    const { http, key } = await createAttachedFile('masked');
    await server.advanceClock(8 * 24);
    const documents = server.context.db.selectFrom('qualDocs').select('id').where('fileKey', '=', key);
    for (const { id } of await documents.execute()) await http.delete(`/qual-docs/${id}`).expect(204);
    await server.advanceClock(24);
    await http.get(`/files/${key}/metadata`).expect(404);
  });

  test('keeps an attached, masked file', async () => {
    const { http, key } = await createAttachedFile('masked');
    await server.advanceClock(8 * 24);
    await http.get(`/files/${key}/pages/0`).expect(200);
  });
});
