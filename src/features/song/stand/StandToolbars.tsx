import type { ReactElement } from 'react';
import { Pill } from '../reader/Pill';
import type { StandTools } from '../reader/reader-types';
import { AutoscrollControls } from './AutoscrollControls';
import type { ScrollController } from './scroll-controller';
import { TempoPulse } from './TempoPulse';

interface StandToolbarsProps {
  tools: StandTools;
  onChange: (tools: StandTools) => void;
  controller: ScrollController;
  tempoBpm: number | null;
}

export function StandToolbars({
  tools,
  onChange,
  controller,
  tempoBpm,
}: StandToolbarsProps): ReactElement {
  return (
    <>
      {tools.hasTempoPulse && (
        <Pill>
          <TempoPulse
            tempoBpm={tempoBpm}
            onStop={() => onChange({ ...tools, hasTempoPulse: false })}
          />
        </Pill>
      )}
      {tools.hasAutoscroll && (
        <Pill>
          <AutoscrollControls
            controller={controller}
            onStop={() => onChange({ ...tools, hasAutoscroll: false })}
          />
        </Pill>
      )}
    </>
  );
}
