<?xml version="1.0" encoding="utf-8"?>
<!-- Below API 28 a backup cannot require client-side encryption, so it contains nothing. -->
<full-backup-content>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
</full-backup-content>
