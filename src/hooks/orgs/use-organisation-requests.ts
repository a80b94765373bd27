import { useOrgRequest } from "@/hooks/orgs/use-org-request";
import { useSaveChanges } from "@/hooks/use-save-changes";
import { unwrapData } from "@/lib/api/client";
import type { Organisation, OrgInvite, OrgRole } from "@/lib/api/types";
import { describeName, type NameChange } from "@/lib/orgs/name-change";

export function useCreateOrganisation(): (body: { name: string }) => Promise<Organisation> {
  return useOrgRequest((api, body) => unwrapData(api.POST("/orgs", { body })));
}

export function useJoinOrganisation(): (body: { code: string }) => Promise<Organisation> {
  return useOrgRequest((api, body) => unwrapData(api.POST("/orgs/join", { body })));
}

export function useRenameOrganisation(): (change: NameChange) => Promise<Organisation> {
  const saveChanges = useSaveChanges();
  return useOrgRequest((api, { name, originalName }) =>
    saveChanges({
      original: { name: originalName },
      edited: { name },
      sendChanges: ({ expected }) =>
        unwrapData(api.PATCH("/orgs/current", { body: { name, expected } })),
      describeValues: describeName,
    }),
  );
}

export function useLeaveOrganisation(): () => Promise<unknown> {
  return useOrgRequest((api) => unwrapData(api.POST("/orgs/current/leave")));
}

export function useDeleteOrganisation(): () => Promise<unknown> {
  return useOrgRequest((api) => unwrapData(api.DELETE("/orgs/current")));
}

export function useChangeRole(id: string): (body: { role: OrgRole }) => Promise<Organisation> {
  return useOrgRequest((api, body) =>
    unwrapData(api.PATCH("/orgs/current/members/{id}", { params: { path: { id } }, body })),
  );
}

export function useRemoveMember(id: string): () => Promise<unknown> {
  return useOrgRequest((api) =>
    unwrapData(api.DELETE("/orgs/current/members/{id}", { params: { path: { id } } })),
  );
}

export function useSendInvite(): (body: { email: string; role: OrgRole }) => Promise<OrgInvite> {
  return useOrgRequest((api, body) => unwrapData(api.POST("/orgs/current/invites", { body })));
}

export function useResendInvite(id: string): () => Promise<OrgInvite> {
  return useOrgRequest((api) =>
    unwrapData(api.POST("/orgs/current/invites/{id}/resend", { params: { path: { id } } })),
  );
}

export function useRevokeInvite(id: string): () => Promise<unknown> {
  return useOrgRequest((api) =>
    unwrapData(api.DELETE("/orgs/current/invites/{id}", { params: { path: { id } } })),
  );
}
