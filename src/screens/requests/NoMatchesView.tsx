import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { EmptyView } from '@/components/common/EmptyView';
import { spacing } from '@/constants/theme';
import type { DispatchRequest } from '@/services/requestService';

interface NoMatchesViewProps {
  request: DispatchRequest;
  selectedRadiusKm: number | undefined;
  onSelectRadius: (radiusKm: number) => void;
}

export function NoMatchesView({ request, selectedRadiusKm, onSelectRadius }: NoMatchesViewProps): ReactElement {
  const { t } = useTranslation();
  const canWiden = request.widerRadiiKm.length > 0;
  return (
    <EmptyView
      illustration="matches"
      title={t(canWiden ? 'requests.candidates.noMatchesTitle' : 'requests.candidates.noMatchesAtWidestTitle')}
      message={t('requests.candidates.noMatchesMessage', { radius: request.radiusKm })}
    >
      <View style={styles.radii}>
        {request.widerRadiiKm.map((radiusKm) => (
          <Chip
            key={radiusKm}
            variant="outline"
            label={t('requests.kilometers', { distance: radiusKm })}
            selected={radiusKm === selectedRadiusKm}
            onPress={() => onSelectRadius(radiusKm)}
          />
        ))}
      </View>
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  radii: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
