<data-extraction-rules>
    <cloud-backup>
        <exclude domain="database" path="." />
        <exclude domain="external" path="." />
        <exclude domain="file" path="." />
        <exclude domain="root" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <!-- A direct transfer to a new device copies the database and nothing else. -->
    <device-transfer>
        <include domain="file" path="database" />
    </device-transfer>
</data-extraction-rules>
