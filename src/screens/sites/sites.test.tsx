import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { createProblem, stubApi } from '@dev/jest/stubApi';
import type { Site } from '@/services/siteService';
import { SiteFormScreen } from './SiteFormScreen';
import { SitesScreen } from './SitesScreen';

const SITE: Site = {
  id: 'site-1',
  companyId: 'company-1',
  name: 'Dongtan Logistics',
  address: '48 Dongtan-daero',
  lat: 37.2,
  lng: 127.1,
  region: '41',
  district: '41590',
  managerName: 'Kim Min-jun',
  managerPhone: '01055500142',
  clientName: null,
  guaranteeType: 'unknown',
  guarantor: null,
  guaranteeNo: null,
  createdBy: 'user-1',
  createdAt: '2027-05-01T00:00:00.000Z',
  activeDispatchCount: 0,
  openRequestCount: 0,
  allowedActions: ['edit', 'delete'],
};

async function renderSavedSite(changes: Partial<Site> = {}) {
  const api = stubApi({ 'GET /sites/site-1': { ...SITE, ...changes }, 'DELETE /sites/site-1': undefined });
  const rendered = await renderScreen(SiteFormScreen, { params: { siteId: SITE.id } });
  await screen.findByLabelText('Site name');
  return { api, ...rendered };
}

describe('Sites', () => {
  test('prompts for the first site when there is none', async () => {
    stubApi({ 'GET /sites': { items: [], nextCursor: null } });
    await renderScreen(SitesScreen);

    expect(await screen.findByText('Add your first site to request equipment.')).toBeOnTheScreen();
  });

  test('reloads the list on pull to refresh', async () => {
    stubApi({ 'GET /sites': { items: [SITE], nextCursor: null } });
    await renderScreen(SitesScreen);
    await screen.findByText(SITE.name);
    stubApi({ 'GET /sites': { items: [{ ...SITE, name: 'Osan Depot' }], nextCursor: null } });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Osan Depot')).toBeOnTheScreen();
  });

  test("calls a site's manager", async () => {
    stubApi({ 'GET /sites': { items: [SITE], nextCursor: null } });
    const { adapters } = await renderScreen(SitesScreen);

    await pressButton('Call Kim Min-jun');

    expect(adapters.linking.dialPhoneNumber).toHaveBeenCalledWith('01055500142');
  });
});

describe('Site form', () => {
  test('saves a site with the point and the district that were picked on the map', async () => {
    const api = stubApi({ 'POST /sites': SITE });
    const { getCurrentRoute } = await renderScreen(SiteFormScreen);
    fireEvent.changeText(screen.getByLabelText('Site name'), 'Jeju Airport');
    fireEvent.changeText(screen.getByLabelText('Address'), '2 Gonghang-ro');
    fireEvent.press(screen.getByTestId('map'), { latitude: 33.510001, longitude: 126.49 });

    await pressButton('Save');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
    expect(api.getRequests('POST /sites')[0]?.body).toMatchObject({
      district: '50110',
      lat: '33.51000',
      lng: '126.49000',
    });
  });

  test('moves the pin to a chosen district', async () => {
    await renderSavedSite();

    await pressButton('District');
    fireEvent.press(await screen.findByText('Suwon'));

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('37.28230');
  });

  test("shows the server's field error and keeps what was typed", async () => {
    const { api } = await renderSavedSite();
    api.setStub('PUT /sites/site-1', createProblem(422, 'validationFailed', [{ field: 'lat', code: 'outsideKorea' }]));
    fireEvent.changeText(screen.getByLabelText('Latitude'), '51.5');

    await pressButton('Save');

    expect(await screen.findByText(/Korea/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('51.5');
  });

  test('stays open when the user keeps editing', async () => {
    await renderSavedSite();
    fireEvent.changeText(screen.getByLabelText('Site name'), 'Renamed');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Site name')).toHaveDisplayValue('Renamed');
  });

  test('closes when the user discards the changes', async () => {
    const { getCurrentRoute } = await renderSavedSite();
    fireEvent.changeText(screen.getByLabelText('Site name'), 'Renamed');

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
  });

  test('deletes after a confirmation that names the requests it cancels', async () => {
    const { api } = await renderSavedSite({ openRequestCount: 2 });

    await pressButton('Delete site');
    await screen.findByText(/Its 2 open requests are cancelled/);
    await pressButton('Delete');

    await screen.findByText('Site deleted');
    expect(api.getRequests('DELETE /sites/site-1')).toHaveLength(1);
  });

  test('says why a site with active dispatches has no delete button', async () => {
    await renderSavedSite({ activeDispatchCount: 1, allowedActions: ['edit'] });

    expect(screen.getByText('A site with active dispatches cannot be deleted.')).toBeOnTheScreen();
    expect(screen.queryByText('Delete site')).toBeNull();
  });
});
