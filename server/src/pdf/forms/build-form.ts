import type { DocumentInput } from '../inputs.js';
import type { Form } from '../layout/form.js';
import { buildRealNameCard } from './real-name-card.js';
import { buildRentalContract } from './rental-contract.js';
import { buildSignalmanForm } from './signalman-form.js';
import { buildStatementForm } from './statement.js';
import { buildWorkPlan } from './work-plan.js';
import { buildWorkReport } from './work-report.js';

export function buildForm(input: DocumentInput): Form {
  switch (input.docType) {
    case 'rentalContract':
      return buildRentalContract(input);
    case 'workPlan':
      return buildWorkPlan(input);
    case 'realNameCard':
      return buildRealNameCard(input);
    case 'signalmanForm':
      return buildSignalmanForm(input);
    case 'workReport':
      return buildWorkReport(input);
    case 'statement':
      return buildStatementForm(input);
  }
}
