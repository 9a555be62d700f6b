import { calendarEntity } from '@all-one/domain/calendar';
import { budgetEntity } from '@all-one/domain/money';
import { selectAll } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { useQuery } from '../../services';
import { Icon, ListRow, Screen, ScrollBody, SectionHeader, Spinner } from '../../ui';
import { useFileExport, type FileBuilder } from '../../ui/transfer/use-file-export';
import { ModuleIcon, type ModuleProps } from './module-icon';

interface ExportRowProps extends ModuleProps {
  readonly title: string;
  readonly subtitle: string;
  readonly buildFile: FileBuilder;
}

function ExportRow({ module, buildFile, ...rowProps }: ExportRowProps): ReactNode {
  const exportFile = useFileExport();
  const [isExporting, setIsExporting] = useState(false);

  async function startExport(): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    await exportFile(buildFile);
    setIsExporting(false);
  }

  return (
    <ListRow
      {...rowProps}
      leading={<ModuleIcon module={module} />}
      trailing={isExporting ? <Spinner label="Exporting" /> : <Icon name="export-variant" />}
      onPress={startExport}
    />
  );
}

export function ExportScreen(): ReactNode {
  const budgets = useQuery(selectAll(budgetEntity));
  const calendars = useQuery(selectAll(calendarEntity));
  return (
    <Screen title="Export">
      {budgets && calendars && (
        <ScrollBody>
          <ExportRow
            module="backup"
            title="Back up everything"
            subtitle="One file with all that you own. Import it into any account to restore it."
            buildFile={(formats, environment) => formats.exportBackup(environment)}
          />
          <SectionHeader title="For a spreadsheet" />
          {budgets.map((budget) => (
            <ExportRow
              key={budget.spaceId}
              module="money"
              title={`${budget.name} transactions`}
              subtitle="CSV"
              buildFile={(formats, environment) => formats.exportTransactions(environment, budget)}
            />
          ))}
          <ExportRow
            module="fitness"
            title="Workouts"
            subtitle="CSV"
            buildFile={(formats, environment) => formats.exportWorkouts(environment)}
          />
          {calendars.length > 0 && <SectionHeader title="For another calendar app" />}
          {calendars.map((calendar) => (
            <ExportRow
              key={calendar.spaceId}
              module="calendar"
              title={calendar.name}
              subtitle="ICS"
              buildFile={(formats, environment) => formats.exportCalendar(environment, calendar)}
            />
          ))}
        </ScrollBody>
      )}
    </Screen>
  );
}
