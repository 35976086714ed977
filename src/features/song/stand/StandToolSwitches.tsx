import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canReceiveKeys } from '@/components/keyboard/HardwareKeyboard';
import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import type { StandTools } from '../reader/reader-types';

interface StandToolSwitchesProps {
  tools: StandTools;
  onChange: (tools: StandTools) => void;
}

export function StandToolSwitches({ tools, onChange }: StandToolSwitchesProps): ReactElement {
  const { t } = useTranslation('song');
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="keyboard-double-arrow-down"
          title={t('autoscroll.title')}
          value={tools.hasAutoscroll}
          onChange={(hasAutoscroll) => onChange({ ...tools, hasAutoscroll })}
        />
        <SwitchRow
          icon="av-timer"
          title={t('tempo.title')}
          value={tools.hasTempoPulse}
          onChange={(hasTempoPulse) => onChange({ ...tools, hasTempoPulse })}
        />
      </ListGroup>
      {canReceiveKeys() && (
        <Text variant="small" color="muted">
          {t('stand.pedalHint')}
        </Text>
      )}
    </>
  );
}
