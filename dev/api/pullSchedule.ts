import type { Schedule } from '@/domain/schedule/scheduledDay';
import type { RecordCatalog } from '@/types/api';
import type { Childminder } from './accounts';

/** Returns the setting's whole schedule as the server holds it. */
export async function pullSchedule({ api, setting }: Childminder): Promise<Schedule> {
  const records = await api.pullAll();
  const listRecords = <Name extends keyof RecordCatalog>(name: Name) =>
    records.flatMap(({ entity, fields }) => (entity === name && fields ? [fields as RecordCatalog[Name]] : []));
  return {
    nation: setting.nation,
    contracts: listRecords('contract'),
    terms: listRecords('term'),
    closures: listRecords('closure'),
    absences: listRecords('absence'),
    extraBookings: listRecords('extraBooking'),
  };
}
