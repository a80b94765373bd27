/** Titles and summaries by source id. Each names a framework, which is a direct match. */
export const REGULATORY_ARTICLES: Record<string, Record<string, string>> = {
  "nist-cybersecurity-insights": {
    "Building a ransomware recovery profile with NIST CSF 2.0":
      "Maps backup tests and restoration drills to the Recover function.",
    "Supplier risk in the NIST Cybersecurity Framework":
      "What the Govern function asks of small teams with a long supply chain.",
    "Setting patch deadlines under NIST SP 800-53":
      "Ways to rank vulnerability fixes by exposure instead of by score alone.",
  },
  "nist-csrc-drafts": {
    "Draft: SP 800-53 overlay for build pipelines":
      "Proposed supply chain controls for signing and provenance, open for comment.",
    "Draft: NIST CSF quick-start guide for identity":
      "Proposed outcomes for multi-factor authentication and account recovery.",
    "Draft: assessment examples for SP 800-171":
      "Worked evidence for incident reporting and access control requirements.",
  },
  "cis-blog": {
    "Vulnerability management evidence that ISO 27001 auditors accept":
      "Scan reports, patch records and documented exceptions for Annex A.",
    "One backup test for ISO 27001 and SOC 2":
      "A ransomware recovery exercise whose records serve both audits.",
    "Mapping multi-factor authentication to NIST 800-53":
      "Which authenticators satisfy which baseline, with a short table.",
  },
  "cloud-security-alliance": {
    "Reading a cloud provider's SOC 2 report":
      "Carve-outs, third-party dependencies and the controls left to the customer.",
    "Access reviews that survive a SOC 2 Type II audit":
      "Quarterly checks of privileged accounts and single sign-on, with little paperwork.",
    "Bringing SaaS suppliers into an ISO 27001 scope":
      "Contract terms and monitoring for supply chain risk.",
  },
  "pci-ssc-documents": {
    "PCI DSS guidance: multi-factor authentication for administrators":
      "Explains which sign-ins to the cardholder data environment need a second factor.",
    "PCI DSS questions on patch deadlines":
      "When the clock starts for a security update, and how to record an exception.",
  },
  "hipaa-journal": {
    "Preparing a HIPAA risk analysis for ransomware":
      "What a small practice should record about backups and downtime procedures.",
    "HIPAA breach notices: counting the 60 days":
      "When a data breach counts as discovered, and who must be told.",
  },
  "hhs-news": {
    "HIPAA Security Rule reminder on remote access":
      "A cybersecurity checklist for multi-factor authentication at clinics.",
  },
  edpb: {
    "Worked examples of the 72-hour breach notification":
      "Twelve fictional data breach cases show when the GDPR requires a report.",
    "Processor contracts and sub-processor chains":
      "What controllers should verify about third-party suppliers under the GDPR.",
  },
  ico: {
    "Ransomware and the UK GDPR: a self-assessment":
      "Questions on restoring access to personal data after an attack.",
  },
  "cso-online": {
    "CCPA cybersecurity audits: who needs one":
      "Thresholds, timing and what reasonable security means for vulnerability fixes.",
    "Verifying consumer requests under the CCPA":
      "How to authenticate a requester without collecting more data.",
    "IT general controls for Sarbanes-Oxley, explained":
      "Privileged access and change management for the systems that hold the books.",
  },
  "sec-press-releases": {
    "Roundtable on cybersecurity disclosure under Item 106":
      "Panels cover how registrants describe oversight of third-party providers.",
    "Cybersecurity and internal controls under Sarbanes-Oxley":
      "A primer on when a ransomware outage affects financial reporting.",
  },
  "ec-digital-strategy": {
    "NIS2 incident reporting: the 24-hour early warning":
      "A cybersecurity template for the first notice and the follow-up report.",
    "Supply chain security measures under NIS2":
      "How essential entities can assess the cybersecurity of direct suppliers.",
  },
  eba: {
    "DORA: classifying a major ICT incident":
      "Thresholds for clients affected, downtime and data loss after a cyber attack.",
  },
  esma: {
    "Keeping the DORA register of ICT providers":
      "Common gaps in third-party cybersecurity contracts and exit plans.",
  },
  "federal-register": {
    "Request for comment: CMMC duties of subcontractors":
      "Asks how cybersecurity requirements should flow down the supply chain.",
    "Request for comment: NERC CIP remote access":
      "Asks about multi-factor authentication for vendor sessions and grid cybersecurity.",
  },
  "fedramp-notices": {
    "FedRAMP remediation timelines for exploited flaws":
      "How providers report a vulnerability that cannot be fixed in time.",
    "FedRAMP incident communication drill":
      "Providers test their security contact and incident reporting path.",
  },
  "cybersecurity-dive": {
    "A small manufacturer's first CMMC assessment":
      "Multi-factor authentication and asset lists took most of the effort.",
    "Patch windows under NERC CIP-007":
      "Evaluating security updates every 35 days without taking equipment offline.",
  },
};
