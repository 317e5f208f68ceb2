<?xml version="1.0" encoding="utf-8"?>
<!-- API 31 and later. Evidence stays out of the cloud, where exceeding 25 MB cancels the whole backup. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="file" path="snapshot" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="snapshot" />
        <include domain="file" path="evidence" />
    </device-transfer>
</data-extraction-rules>
