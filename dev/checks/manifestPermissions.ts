import { XML, type AndroidConfig } from 'expo/config-plugins';

type PermissionElement = AndroidConfig.Manifest.ManifestUsesPermission;

interface ManifestDocument {
  manifest: Partial<Record<'uses-permission' | 'uses-permission-sdk-23', PermissionElement[]>>;
}

async function readPermissionElements(manifestPath: string): Promise<PermissionElement[]> {
  const document: unknown = await XML.readXMLAsync({ path: manifestPath });
  const { manifest } = document as ManifestDocument;
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
}

/**
 * Merges permissions as Gradle does and returns the sorted names. `manifestPaths` is in ascending
 * priority: `tools:node="remove"` drops a permission that `basePermissions` or an earlier manifest
 * requests.
 */
export async function mergePermissions(
  basePermissions: string[],
  manifestPaths: string[],
): Promise<string[]> {
  const permissions = new Set(basePermissions);
  for (const manifestPath of manifestPaths) {
    for (const { $: attributes } of await readPermissionElements(manifestPath)) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}
