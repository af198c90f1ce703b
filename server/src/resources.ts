/** A long-lived object of one feature, such as a worker pool or a cache. */
export interface ResourceDefinition<Context, Resource> {
  create(context: Context): Resource;
  dispose?(resource: Resource): unknown;
}

/** Creates each resource on first use, and disposes of them at shutdown. */
export class ResourceRegistry {
  private readonly instances = new Map<
    ResourceDefinition<never, unknown>,
    unknown
  >();

  /** `context.database` may be a transaction, so `create` must not retain it. */
  get<Context, Resource>(
    definition: ResourceDefinition<Context, Resource>,
    context: Context,
  ): Resource {
    if (!this.instances.has(definition)) {
      this.instances.set(definition, definition.create(context));
    }
    return this.instances.get(definition) as Resource;
  }

  async disposeAll(): Promise<void> {
    for (const [definition, instance] of [...this.instances].reverse()) {
      await definition.dispose?.(instance);
    }
    this.instances.clear();
  }
}
