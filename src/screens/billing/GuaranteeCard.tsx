import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FileStack from 'lucide-react-native/icons/file-stack';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { LabelValueRow } from '@/components/common/LabelValueRow';
import { ListRow } from '@/components/common/ListRow';
import { QuerySection } from '@/components/common/QuerySection';
import { useGuarantee, useSetGuaranteeFiled } from '@/hooks/useGuarantee';
import type { Guarantee } from '@/services/guaranteeService';
import { FilingNotice } from './FilingNotice';

function GuaranteeDetails({ dispatchId, guarantee }: { dispatchId: string; guarantee: Guarantee }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setFiledAction = useSetGuaranteeFiled(dispatchId);
  const { siteId, guaranteeType, guarantor, guaranteeNo, filing, allowedActions } = guarantee;
  const evidenceFile = { path: `/dispatches/${dispatchId}/evidence-bundle`, title: t('billing.guarantee.evidence') };

  return (
    <Card>
      {guarantee.isEligible ? (
        <>
          <LabelValueRow label={t('billing.guarantee.type')} value={t(`common.guaranteeTypes.${guaranteeType}`)} />
          {guarantor ? <LabelValueRow label={t('billing.guarantee.guarantor')} value={guarantor} /> : null}
          {guaranteeNo ? <LabelValueRow label={t('billing.guarantee.number')} value={guaranteeNo} /> : null}
        </>
      ) : (
        <AppText variant="bodySmall" color="textSecondary">
          {t('billing.guarantee.notCovered')}
        </AppText>
      )}
      {filing && (
        <FilingNotice
          filing={filing}
          onUndo={allowedActions.includes('markUnfiled') ? () => setFiledAction.run(false) : undefined}
        />
      )}
      {allowedActions.includes('markFiled') && (
        <ActionButton
          variant="secondary"
          size="small"
          icon={Check}
          label={t('billing.guarantee.markFiled')}
          loading={setFiledAction.isPending}
          onPress={() => setFiledAction.run(true)}
        />
      )}
      {allowedActions.includes('editSite') && (
        <ActionButton
          variant="secondary"
          size="small"
          icon={Pencil}
          label={t('billing.guarantee.editSite')}
          onPress={() => navigation.navigate('SiteForm', { siteId })}
        />
      )}
      {allowedActions.includes('exportEvidence') && (
        <ListRow
          leading={<IconTile icon={FileStack} tone="info" />}
          title={t('billing.guarantee.evidence')}
          subtitle={t('billing.guarantee.evidenceHint')}
          onPress={() => navigation.navigate('FileViewer', evidenceFile)}
        />
      )}
    </Card>
  );
}

/** `dispatchId` must not name a cancelled dispatch. */
export function GuaranteeCard({ dispatchId }: { dispatchId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QuerySection title={t('billing.guarantee.title')} query={useGuarantee(dispatchId)}>
      {(guarantee) => <GuaranteeDetails dispatchId={dispatchId} guarantee={guarantee} />}
    </QuerySection>
  );
}
