import type { Id, LocalDate, ParentRecordCatalog, RecordCatalog } from '@/types/api';
import { REJECTION_TOPIC } from './outbox/outboxEntries';
import type { RowCache } from './RowCache';
import { throwStorageError, type SqlConnection, type SqlValue } from './sqlConnection';

export type EntityName<Catalog = RecordCatalog> = keyof Catalog & string;

export interface RecordFilter {
  childId?: Id;
  /** Inclusive bounds on the record's `date` field. */
  fromDate?: LocalDate;
  toDate?: LocalDate;
  /**
   * An SQL condition with `?` placeholders. A field of the record is `data ->> 'name'`. Results are cached by entity, so
   * use `select` to read another table or a sync column such as `revision`.
   */
  where?: string;
  parameters?: SqlValue[];
  /** Every other entity that a subquery of `where` reads. */
  joinedEntities?: EntityName[];
  /** Leaves out records whose creation the server rejected, for totals that must not count them. */
  excludeRejected?: boolean;
  /** The name of an index to use. The query fails if that index cannot serve it. */
  index?: string;
}

export interface ListOptions extends RecordFilter {
  orderBy?: string;
  limit?: number;
}

function buildFromClause(entity: string, filter: RecordFilter): { sql: string; parameters: SqlValue[] } {
  // The entity is a literal so that SQLite can match partial indexes. It is never user input.
  const conditions = [`entity = '${entity}'`, 'data IS NOT NULL'];
  const parameters: SqlValue[] = [];
  const comparisons = { 'child_id = ?': filter.childId, 'date >= ?': filter.fromDate, 'date <= ?': filter.toDate };
  for (const [condition, value] of Object.entries(comparisons)) {
    if (value !== undefined) {
      conditions.push(condition);
      parameters.push(value);
    }
  }
  if (filter.where) {
    conditions.push(`(${filter.where})`);
    parameters.push(...(filter.parameters ?? []));
  }
  if (filter.excludeRejected) {
    conditions.push(`id NOT IN (SELECT record_id FROM outbox WHERE state = 'rejected' AND operation = 'create')`);
  }
  const indexClause = filter.index ? `INDEXED BY ${filter.index}` : '';
  return { sql: `FROM records ${indexClause} WHERE ${conditions.join(' AND ')}`, parameters };
}

/** Reads local copies. Catalog maps each entity to its schema for the signed-in role. */
export class RecordReader<Catalog = RecordCatalog> {
  /** The entities and tables read so far. A live query runs again when one of them changes. */
  readonly readTopics = new Set<string>();

  constructor(
    protected readonly connection: SqlConnection,
    protected readonly rowCache: RowCache,
  ) {}

  /** Runs any query. topics names the entities and other tables that it reads. */
  select<Row>(topics: string[], sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    topics.forEach((topic) => this.readTopics.add(topic));
    return this.connection.getAllAsync<Row>(sql, parameters).catch(throwStorageError);
  }

  /** Selects columns, such as aggregates, from the local copies that match filter. suffix follows the WHERE clause. */
  selectColumns<Row extends object>(
    entity: EntityName<Catalog>,
    columns: string,
    filter: RecordFilter,
    suffix = '',
  ): Promise<Row[]> {
    const { sql: fromClause, parameters } = buildFromClause(entity, filter);
    const sql = `SELECT ${columns} ${fromClause} ${suffix}`;
    const topics = [entity, ...(filter.joinedEntities ?? []), ...(filter.excludeRejected ? [REJECTION_TOPIC] : [])];
    topics.forEach((topic) => this.readTopics.add(topic));
    return this.rowCache.getRows(sql + JSON.stringify(parameters), topics, () =>
      this.select<Row>(topics, sql, parameters),
    );
  }

  async list<Entity extends EntityName<Catalog>>(
    entity: Entity,
    { orderBy, limit = -1, ...filter }: ListOptions = {},
  ): Promise<Catalog[Entity][]> {
    const suffix = `${orderBy ? `ORDER BY ${orderBy}` : ''} LIMIT ${limit}`;
    const rows = await this.selectColumns<{ data: string }>(entity, 'data', filter, suffix);
    return rows.map((row) => JSON.parse(row.data) as Catalog[Entity]);
  }

  listByIds<Entity extends EntityName<Catalog>>(entity: Entity, ids: readonly Id[]): Promise<Catalog[Entity][]> {
    return this.list(entity, { where: 'id IN (SELECT value FROM json_each(?))', parameters: [JSON.stringify(ids)] });
  }

  async findFirst<Entity extends EntityName<Catalog>>(
    entity: Entity,
    options: ListOptions = {},
  ): Promise<Catalog[Entity] | null> {
    const [record] = await this.list(entity, { ...options, limit: 1 });
    return record ?? null;
  }

  find<Entity extends EntityName<Catalog>>(entity: Entity, id: Id): Promise<Catalog[Entity] | null> {
    return this.findFirst(entity, { where: 'id = ?', parameters: [id] });
  }

  async count(entity: EntityName<Catalog>, filter: RecordFilter = {}): Promise<number> {
    const [row] = await this.selectColumns<{ recordCount: number }>(entity, 'count(*) AS recordCount', filter);
    return row?.recordCount ?? 0;
  }
}

export type ParentRecordReader = RecordReader<ParentRecordCatalog>;
