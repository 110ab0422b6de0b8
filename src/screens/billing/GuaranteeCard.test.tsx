import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi } from '@dev/jest/stubApi';
import { screen } from '@testing-library/react-native';
import { GuaranteeCard } from './GuaranteeCard';

test.each([
  [{ daysLeft: 5, filedOn: null }, '5 days left to file the contract'],
  [{ daysLeft: 0, filedOn: null }, 'File the contract today'],
  [{ daysLeft: -1, filedOn: null }, 'The filing deadline has passed'],
  [{ daysLeft: -1, filedOn: '2027-06-01' }, 'Contract filed with the guarantor'],
])('filing %j reads "%s"', async (filing, expectedText) => {
  stubApi({
    'GET /dispatches/dispatch-1/guarantee': {
      guaranteeType: 'perSite',
      isEligible: true,
      filing: { deadline: '2027-06-04', ...filing },
      allowedActions: [],
    },
  });

  await renderScreen(() => <GuaranteeCard dispatchId="dispatch-1" />);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
